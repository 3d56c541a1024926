import type { TabReading } from '@sunday-school/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { failedWith, Failure } from '../../api/failure';
import { Screen } from '../../components/page/Screen';
import { Button, Chips, IconButton, type ButtonProps } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { mayLeave, type UnsavedWork } from '../../hooks/useLeaveGuard';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { ColumnsStep } from './ColumnsStep';
import { DoubtsStep } from './DoubtsStep';
import { ResultStep } from './ResultStep';
import { useReview, type Upload } from './useReview';
import { describeCommit, describeStored } from './wording';

const STEPS = { columns: ColumnsStep, doubts: DoubtsStep, result: ResultStep };
type Step = keyof typeof STEPS;

const hasNames = ({ columns }: TabReading): boolean =>
  columns.some(({ kind }) => kind.endsWith('Name'));

interface Props extends Pick<UnsavedWork, 'unconfirmed'> {
  upload: Upload;
  onUnconfirmed(): void;
  onStored(): void;
  onCancel(): void;
}

export function ImportPreview({
  upload,
  unconfirmed,
  onUnconfirmed,
  onStored,
  onCancel,
}: Props): ReactElement {
  const t = useText();
  const send = useSend();
  const action = useAction({ quiet: true });
  const [id] = useState(randomUUID);
  const [step, setStep] = useState<Step>('columns');
  const { isCurrent, failure, refresh, ...review } = useReview(upload);
  const { result, choices, choose } = review;
  const open = result.rows.filter(({ doubt }) => doubt?.answer === null).length;
  const unsure = [...result.tabs.entries()].filter(
    ([, { isRead, question }]) => isRead && question,
  );

  async function store(): Promise<void> {
    try {
      await send('reviewImport', {
        body: { file: upload.file, choices, commit: { id, plan: result.plan } },
      });
    } catch (error) {
      if (failedWith(error, 'import_changed')) refresh();
      else if (error instanceof Failure && error.kind !== 'refused') onUnconfirmed();
      throw error;
    }
    // The server stored this very preview, now or at a try whose answer was lost.
    flash(describeStored(result));
    onStored();
  }

  function confirmColumns(): void {
    const confirmed = unsure.map(([at, { columns }]) => [
      at,
      { ...choices.tabs?.[at], columns: columns.map(({ kind }) => kind) },
    ]);
    choose({ tabs: { ...choices.tabs, ...Object.fromEntries(confirmed) } });
  }

  /** Leads to the step that holds a question, and waits there for its answer. */
  const waitsIn = (where: Step, label: string): ButtonProps => ({
    label,
    disabled: step === where,
    onPress: () => setStep(where),
  });

  function nextMove(): ButtonProps {
    if (failure) return { label: t('common.retry'), onPress: refresh };
    if (result.ambiguousDate) return waitsIn('columns', t('import.dateOrderFirst'));
    if (
      step === 'columns' &&
      unsure.some(([at]) => !choices.tabs?.[at]?.columns) &&
      unsure.every(([, tab]) => hasNames(tab))
    )
      return { label: t('import.columnsAreRight'), onPress: confirmColumns };
    if (unsure.length > 0) return waitsIn('columns', t('import.columnsFirst'));
    if (step === 'columns')
      return {
        label: t('import.continue'),
        onPress: () => setStep(open > 0 ? 'doubts' : 'result'),
      };
    if (open > 0) return waitsIn('doubts', t('import.answerFirst', { count: open }));
    if (step === 'doubts') return { label: t('import.continue'), onPress: () => setStep('result') };
    return {
      label: describeCommit(result),
      disabled: result.counts.new + result.counts.existing === 0,
      onPress: () => action.run(store),
    };
  }

  async function startOver(): Promise<void> {
    if (await mayLeave({ dirty: !!unconfirmed || Object.keys(choices).length > 0, unconfirmed }))
      onCancel();
  }

  const Content = STEPS[step];
  return (
    <Screen
      list
      wide={false}
      title={t('import.preview')}
      subtitle={unconfirmed ? undefined : t('import.nothingStored')}
      actions={
        <IconButton icon="close" label={t('import.startOver')} onPress={() => void startOver()} />
      }
      pinned={
        <Chips
          even
          label={t('import.step')}
          options={
            [
              { value: 'columns', label: t('import.columns') },
              { value: 'doubts', label: t('import.doubts'), count: open || undefined },
              { value: 'result', label: t('import.result') },
            ] as const
          }
          value={step}
          onChange={setStep}
        />
      }
      failure={failure ?? action.error}
      dock={<Button kind="main" {...nextMove()} busy={action.busy || !(isCurrent || failure)} />}
    >
      <Content {...review} />
    </Screen>
  );
}
