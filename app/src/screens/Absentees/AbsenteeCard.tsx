import { LEADERS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { PhoneLine } from '../../components/people/PhoneLine';
import { Button, Card, Icon, Inline, Stack, Tap, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';
import { dotted, showAuthor } from '../../utils/wording';
import type { ShownAbsentee } from './useAbsentees';

export function AbsenteeCard({
  absentee,
  onNote,
}: {
  absentee: ShownAbsentee;
  onNote(): void;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { personId, fullName: name, phone, absences, lastPresent, classes, contact } = absentee;
  // A teacher is not told when they last came to another class.
  const where = useSchool().is(LEADERS) ? '' : 'ToYou';
  return (
    <Card style={{ gap: 8 }}>
      <Tap onPress={() => navigation.navigate('Person', { personId })}>
        <Inline>
          <Stack grow gap={2}>
            <Txt kind="strong">{name}</Txt>
            <Txt kind="small">
              <Txt kind="label" tone="error">
                {t('sheet.absencesInARow', { count: absences })}
              </Txt>
              {` · ${classes.map((one) => one.name).join(', ')}`}
            </Txt>
            <Txt kind="small">
              {dotted(
                lastPresent
                  ? t(`absent.lastCame${where}`, { date: showDay(lastPresent) })
                  : t(`absent.neverCame${where}`),
                !phone && t('absent.noPhone'),
              )}
            </Txt>
          </Stack>
          <Icon name="chevron-forward" size={18} />
        </Inline>
      </Tap>
      {!!phone && <PhoneLine name={name} phone={phone} />}
      <Inline>
        <Stack grow>
          <Txt kind="small" tone={contact ? 'success' : 'quiet'}>
            {contact
              ? dotted(
                  t('absent.contacted', {
                    name: showAuthor(contact.authorName),
                    date: showDay(contact.date),
                  }),
                  contact.waiting && t('sheet.waiting'),
                )
              : t('absent.notContacted')}
          </Txt>
        </Stack>
        <Button label={t('absent.note')} name={t('absent.noteFor', { name })} onPress={onNote} />
      </Inline>
    </Card>
  );
}
