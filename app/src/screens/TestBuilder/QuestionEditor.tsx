import { CHOICE_OPTIONS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, Card, Chips, Field, IconButton, Line, Notice } from '../../components/UI';
import type { Form } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';
import { confirm } from '../../state/prompts';
import type { QuestionValues } from './questions';

const letterOf = (index: number): string => String.fromCharCode(65 + index);

/** Enough lines to show the text whole on a narrow phone. A browser's field does not grow by itself. */
const linesFor = (text: string): number =>
  text.split('\n').reduce((lines, paragraph) => lines + 1 + Math.floor(paragraph.length / 26), 0);

export function QuestionEditor({
  form,
  index,
  frozen,
  onRemove,
}: {
  form: Pick<Form<unknown>, 'at'>;
  index: number;
  /** Leaves only the wording, the key and the points to change. */
  frozen: boolean;
  onRemove(): void;
}): ReactElement {
  const t = useText();
  const path = `questions.${index}`;
  const question = form.at<QuestionValues>(path);
  const correct = form.at<number>(`${path}.correctIndex`);
  const { kind, prompt, options, correctIndex } = question.value;
  const number = index + 1;

  async function remove(): Promise<void> {
    const isEmpty = ![prompt, ...options].join('').trim();
    const sure = {
      title: t('test.removeTitle', { number }),
      message: prompt,
      action: t('test.remove'),
      danger: true,
    };
    if (isEmpty || (await confirm(sure))) onRemove();
  }

  function removeOption(at: number): void {
    question.onChange({
      ...question.value,
      options: options.filter((_, other) => other !== at),
      correctIndex: at === correctIndex ? -1 : correctIndex - Number(at < correctIndex),
    });
  }

  return (
    <Card>
      <Line
        title={t('test.question', { number })}
        detail={t(`test.${kind}`)}
        trail={
          !frozen && (
            <IconButton
              icon="trash-outline"
              tone="quiet"
              label={t('test.removeQuestion', { number })}
              onPress={() => void remove()}
            />
          )
        }
      />
      <Field
        multiline
        numberOfLines={linesFor(prompt)}
        label={t('test.prompt')}
        {...form.at<string>(`${path}.prompt`)}
      />
      {options.map((_, at) => (
        <Field
          key={at}
          label={t('test.option', { letter: letterOf(at) })}
          trail={
            !frozen &&
            options.length > CHOICE_OPTIONS.fewest && (
              <IconButton
                icon="close"
                tone="quiet"
                label={t('test.removeOption', { letter: letterOf(at) })}
                onPress={() => removeOption(at)}
              />
            )
          }
          {...form.at<string>(`${path}.options.${at}`)}
        />
      ))}
      {kind === 'choice' && (
        <>
          {!frozen && options.length < CHOICE_OPTIONS.most && (
            <Button
              kind="bare"
              icon="add"
              label={t('test.addOption')}
              onPress={() => question.onChange({ ...question.value, options: [...options, ''] })}
            />
          )}
          <Chips
            labelled
            label={t('test.correct')}
            options={options.map((_, value) => ({ value, label: letterOf(value) }))}
            {...correct}
          />
          {!!correct.error && <Notice mood="error" text={correct.error} />}
        </>
      )}
      <Field label={t('test.points')} inputMode="numeric" {...form.at<string>(`${path}.points`)} />
    </Card>
  );
}
