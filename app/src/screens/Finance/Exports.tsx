import type { Period } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, Inline, SectionTitle, Stack } from '../../components/UI';
import { shareCsv, sharePdf } from '../../device/files';
import { useSchool } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { showPeriod } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { fetchStatement } from './statement';
import { statementCsv, statementPage } from './statementFiles';

/** The statement's heading, with its exports. */
export function Exports({ period }: { period: Period }): ReactElement {
  const t = useText();
  const { name: schoolName, currency } = useSchool().school;
  const exports = { pdf: useAction(), csv: useAction() };

  async function share(format: keyof typeof exports): Promise<void> {
    const statement = await fetchStatement(period);
    const name = `${t('fileName.cashFlow')}-${period.from}-${period.to}.${format}`;
    if (format === 'csv') return shareCsv(name, statementCsv(statement, currency));
    const subtitle = dotted(schoolName, showPeriod(period));
    return sharePdf(name, statementPage(statement, subtitle, currency));
  }

  return (
    <Inline>
      <Stack grow>
        <SectionTitle>{t('finance.statement')}</SectionTitle>
      </Stack>
      {(['pdf', 'csv'] as const).map((format) => (
        <Button
          key={format}
          icon="share-outline"
          label={format.toUpperCase()}
          name={t(format === 'pdf' ? 'report.exportPdf' : 'report.exportCsv')}
          busy={exports[format].busy}
          onPress={() => exports[format].run(() => share(format))}
        />
      ))}
    </Inline>
  );
}
