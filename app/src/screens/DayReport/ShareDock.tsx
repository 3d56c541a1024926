import type { ReactElement } from 'react';
import { Button, Inline, Txt } from '../../components/UI';
import { sharePdf } from '../../device/files';
import { useSchool } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ShownReport } from '../../hooks/useDayReport';
import { useSharing } from '../../hooks/useSharing';
import { useText } from '../../hooks/useText';
import { asPage } from './asPage';
import { asText } from './asText';
import { showFreshness } from './wording';

export function ShareDock({ report }: { report: ShownReport }): ReactElement {
  const t = useText();
  const { school } = useSchool();
  const { share } = useSharing();
  const printing = useAction();
  return (
    <>
      {!!report.asOf && (
        <Txt kind="small" tone="warning">
          {showFreshness(report)}
        </Txt>
      )}
      <Inline style={{ alignItems: 'stretch' }}>
        <Button
          grow
          kind="main"
          icon="share-social-outline"
          label={t('day.share')}
          onPress={() => share(asText(report, school))}
        />
        <Button
          icon="document-outline"
          label={t('day.pdf')}
          busy={printing.busy}
          onPress={() =>
            printing.run(() =>
              sharePdf(`${t('fileName.dayReport')}-${report.date}.pdf`, asPage(report, school)),
            )
          }
        />
      </Inline>
    </>
  );
}
