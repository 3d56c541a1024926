import type { SchoolClass } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { LoadedScreen } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { IconButton } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useClass } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { CLASS_TABS, type ClassTab, type ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/wording';
import { ObservationsTab } from './components/ObservationsTab';
import { ReportTab } from './components/ReportTab';
import { SectionTabs } from './components/SectionTabs';
import { StudentsTab } from './components/StudentsTab';
import { TestsTab } from './components/TestsTab';
import { UnitsTab } from './components/UnitsTab';

const TABS: Record<ClassTab, (props: { of: SchoolClass }) => ReactElement> = {
  students: StudentsTab,
  units: UnitsTab,
  tests: TestsTab,
  observations: ObservationsTab,
  report: ReportTab,
};

export function ClassDetailScreen({ route: { params } }: ScreenProps<'ClassDetail'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { today } = useSchool();
  const { classId } = params;
  const tab = CLASS_TABS.find((name) => name === params.tab) ?? 'students';
  const Tab = TABS[tab];
  return (
    <LoadedScreen title={t('class.one')} reading={useClass(classId)}>
      {(shown) => (
        <Screen
          list
          title={shown.name}
          subtitle={dotted(
            shown.archived && t('class.archived'),
            shown.ageGroup,
            shown.room,
            shown.teacherNames.join(', '),
          )}
          actions={
            <>
              <IconButton
                icon="checkmark-done-circle-outline"
                label={t('sheet.take')}
                onPress={() => navigation.navigate('Sheet', { classId, date: today })}
              />
              <IconButton
                icon="create-outline"
                label={t('class.edit')}
                onPress={() => navigation.navigate('ClassForm', { classId })}
              />
            </>
          }
          pinned={
            <SectionTabs value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
          }
        >
          <Tab of={shown} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
