import { CHOICE_OPTIONS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, Card, Chips, Field, IconButton, Line, Notice } from '../../components/UI';
import type { Form } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';

export interface QuestionValues {
  kind: 'choice' | 'text';
  prompt: string;
  options: string[];
  /** -1 until one is picked. */
  correctIndex: number;
  points: string;
}

export function blankQuestion(kind: QuestionValues['kind']): QuestionValues {
  return {
    kind,
    prompt: '',
    options: kind === 'choice' ? ['', ''] : [],
    correctIndex: -1,
    points: '1',
  };
}

const letterOf = (index: number): string => String.fromCharCode(65 + index);

export function QuestionEditor({
  form,
  index,
  onRemove,
}: {
  form: Pick<Form<unknown>, 'at'>;
  index: number;
  onRemove(): void;
}): ReactElement {
  const t = useText();
  const path = `questions.${index}`;
  const question = form.at<QuestionValues>(path);
  const correct = form.at<number>(`${path}.correctIndex`);
  const { kind, options, correctIndex } = question.value;
  const number = index + 1;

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
          <IconButton
            icon="trash-outline"
            tone="quiet"
            label={t('test.removeQuestion', { number })}
            onPress={onRemove}
          />
        }
      />
      <Field label={t('test.prompt')} {...form.at<string>(`${path}.prompt`)} />
      {options.map((_, at) => (
        <Field
          key={at}
          label={t('test.option', { letter: letterOf(at) })}
          trail={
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
          {options.length < CHOICE_OPTIONS.most && (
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
