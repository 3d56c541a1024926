import type { MemberRecord, Person, RelinkPreview } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { askBeforeKeeping } from '../../components/requests/links';
import { Dialog, Notice, Skeleton, Txt } from '../../components/UI';
import { explain, useAction, useSend } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { showAuthor } from '../../utils/wording';

const FATES = ['dropped', 'moved', 'movedOutsideClass'] as const;

function Changes({ person, preview }: { person: string; preview: RelinkPreview }): ReactElement {
  const t = useText();
  const { restores, classNames, tests } = preview;
  return (
    <>
      {FATES.map((fate) => {
        const fated = tests.filter((test) => test.fate === fate);
        const names = fated.map(({ title, className }) => `${title} (${className})`).join(', ');
        const mood = fate === 'moved' ? 'primary' : 'warning';
        const text = t(`member.${fate}Tests`, { count: fated.length, person, names });
        return fated.length > 0 && <Notice key={fate} mood={mood} text={text} />;
      })}
      {restores && (
        <Notice mood="warning" icon="archive" text={t('member.relinkRestores', { person })} />
      )}
      <Txt>
        {classNames.length > 0
          ? t('member.relinkClasses', { person, names: classNames.join(', ') })
          : t('member.relinkNoClass', { person })}
      </Txt>
      <Txt kind="small">{t('member.relinkText')}</Txt>
    </>
  );
}

interface Props {
  member: MemberRecord;
  person: Person;
  onDone(): void;
  onClose(): void;
}

/** Says all that linking an account to another person changes, and then does it. */
export function RelinkDialog({ member, person, onDone, onClose }: Props): ReactElement {
  const t = useText();
  const send = useSend();
  const action = useAction({ quiet: true });
  const [was] = useState({ personId: member.personId });
  const params = { id: member.id };
  const { data: preview, error } = useRead(
    'previewRelink',
    { params, query: { personId: person.id } },
    { optional: true },
  );

  async function relink(): Promise<void> {
    const body = { personId: person.id, restore: preview?.restores, was };
    await askBeforeKeeping((keepDetails) =>
      send('updateMembership', { params, body: { ...body, keepDetails } }),
    );
    onDone();
  }

  return (
    <Dialog
      title={t('member.relinkTitle', {
        name: showAuthor(member.displayName),
        person: person.fullName,
      })}
      onClose={onClose}
      error={action.error ?? (error ? explain(error) : undefined)}
      action={{
        label: t('member.relinkAction'),
        danger: preview?.tests.some(({ fate }) => fate === 'dropped'),
        disabled: !preview,
        busy: action.busy,
        onPress: () => action.run(relink),
      }}
    >
      {preview ? (
        <Changes person={person.fullName} preview={preview} />
      ) : (
        !error && <Skeleton cards={1} />
      )}
    </Dialog>
  );
}
