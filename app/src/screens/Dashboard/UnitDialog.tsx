import type { UnitSummary } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components/page/Loaded';
import { Button, CheckRow, Dialog, SearchField, Stack, Txt } from '../../components/UI';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import { dotted } from '../../utils/wording';

export const unitName = ({ title, className }: UnitSummary): string => dotted(title, className);

const UNITS_AT_ONCE = 20;

interface Props {
  chosen: string | undefined;
  onChoose(unitId: string | undefined): void;
  onClose(): void;
}

/** Chooses among any number of units, latest first. The server does the searching. */
export function UnitDialog({ chosen, onChoose, onClose }: Props): ReactElement {
  const t = useText();
  const [query, setQuery] = useState('');
  const q = useSettled(query);
  const units = usePages(
    'listUnits',
    { query: { as: 'staff', q, limit: UNITS_AT_ONCE } },
    { steady: true },
  );
  const choice = (id: string | undefined, title: string, detail?: string): ReactElement => (
    <CheckRow
      key={id}
      single
      {...{ title, detail }}
      checked={id === chosen}
      onPress={() => {
        onChoose(id);
        onClose();
      }}
    />
  );
  return (
    <Dialog title={t('unit.one')} onClose={onClose} closeLabel={t('common.cancel')}>
      <SearchField label={t('report.searchUnits')} value={query} onChange={setQuery} />
      <Loaded reading={units}>
        {(found) => (
          <Stack gap={8} role="radiogroup" aria-label={t('unit.one')}>
            {choice(undefined, t('unit.all'))}
            {found.map((unit) => choice(unit.id, unitName(unit), showDay(unit.startDate)))}
            {found.length === 0 && (
              <Txt kind="small">{t(q ? 'common.nothingFound' : 'report.noUnits')}</Txt>
            )}
          </Stack>
        )}
      </Loaded>
      {units.more && <Button kind="bare" label={t('common.showMore')} onPress={units.more} />}
    </Dialog>
  );
}
