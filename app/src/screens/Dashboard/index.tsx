import { useState, type ReactElement } from 'react';
import { failedWith } from '../../api/failure';
import { ErasureNotices } from '../../components/people/ErasureNotices';
import { Unanswered } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { Button, IconButton, Line, Notice } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePendingCount } from '../../hooks/usePendingCount';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { firstNameOf } from '../../utils/wording';
import { FirstSteps, useFirstSteps } from './FirstSteps';
import { Overview } from './Overview';
import { ServerTrouble } from './ServerTrouble';
import { UnitDialog, unitName } from './UnitDialog';

export function DashboardScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { school, membership } = useSchool();
  const [isChoosing, setChoosing] = useState(false);
  const [unitId, setUnitId] = useState<string>();
  const unit = useRead('getUnit', { params: { id: unitId ?? '' } }, { enabled: !!unitId });
  // The unit has been deleted, or its class is no longer the user's.
  if (unitId && failedWith(unit.error, 'forbidden')) setUnitId(undefined);
  const count = usePendingCount();
  const steps = useFirstSteps();
  return (
    <Screen
      wide
      greeting
      title={t('report.greeting', { name: firstNameOf(membership.displayName ?? '') })}
      subtitle={school.name}
      actions={
        <Button icon="book-outline" label={t('unit.one')} onPress={() => setChoosing(true)} />
      }
    >
      <ServerTrouble />
      {count > 0 && (
        <Notice
          mood="warning"
          icon="person-add"
          text={t('member.requestsWait', { count })}
          onPress={() => navigation.navigate('Members')}
        />
      )}
      <ErasureNotices />
      {steps && <FirstSteps steps={steps} />}
      {unit.data && (
        <Line
          title={unitName(unit.data)}
          trail={
            <IconButton
              icon="close-circle"
              tone="quiet"
              label={t('unit.all')}
              onPress={() => setUnitId(undefined)}
            />
          }
        />
      )}
      {unitId && !unit.data ? (
        <Unanswered reading={unit} />
      ) : (
        <Overview key={unitId} unit={unit.data} />
      )}
      {isChoosing && (
        <UnitDialog chosen={unitId} onChoose={setUnitId} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}
