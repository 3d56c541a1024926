import { LEADERS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import type { Output } from '../../api/client';
import {
  Columns,
  ItemCard,
  SectionTitle,
  Txt,
  type IconName,
  type LineProps,
} from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

type Steps = Output<'getFirstSteps'>;

/** A leader's steps, while the school is new: until all three are taken, or its first roll is. */
export function useFirstSteps(): Steps | undefined {
  const leads = useSchool().is(LEADERS);
  const { data } = useRead('getFirstSteps', undefined, { enabled: leads, optional: true });
  return data && !data.roll && !(data.people && data.classes && data.invitation) ? data : undefined;
}

export function FirstSteps({ steps }: { steps: Steps }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { joinCode } = useSchool().school;
  const look = (isDone: boolean, icon: IconName, detail: string): Omit<LineProps, 'title'> =>
    isDone
      ? { lead: 'checkmark', mood: 'success', detail: t('common.stepDone') }
      : { lead: icon, detail };
  return (
    <>
      <SectionTitle>{t('common.firstSteps')}</SectionTitle>
      <Columns>
        <ItemCard
          title={t('common.stepPeople')}
          {...look(steps.people, 'people', t('common.stepPeopleText'))}
          onPress={() => navigation.navigate('ImportPeople')}
        />
        <ItemCard
          title={t('common.stepClasses')}
          {...look(steps.classes, 'school', t('common.stepClassesText'))}
          onPress={() => navigation.navigate('ClassForm')}
        />
        <ItemCard
          title={t('common.stepInvite')}
          {...look(steps.invitation, 'qr-code', t('member.joinCode'))}
          trail={
            <Txt
              kind="heading"
              tone="primary"
              maxFontSizeMultiplier={1.2}
              style={{ letterSpacing: 1.5 }}
            >
              {joinCode}
            </Txt>
          }
          onPress={() => navigation.navigate('Invite')}
        />
      </Columns>
    </>
  );
}
