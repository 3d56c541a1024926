import { wordLesson } from '@sunday-school/core';
import type { NoticeProps } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { dotted } from '../../utils/wording';
import type { SheetInHand } from './useMarking';

/** Names the day's lesson. Online, a tap marks it done, and another takes that back. */
export function useLessonNotice({
  classId,
  view: { lesson },
}: SheetInHand): NoticeProps | undefined {
  const t = useText();
  const send = useSend();
  const { session } = useAccount();
  const { run } = useAction();
  if (!lesson) return undefined;
  const { id, status } = lesson;
  const isDone = status === 'done';

  async function toggle(): Promise<void> {
    await send('updateLesson', { params: { id }, body: { status: isDone ? 'planned' : 'done' } });
    await session.refreshClass(classId);
  }

  return {
    icon: isDone ? 'book' : 'book-outline',
    text: dotted(wordLesson(lesson, t), status !== 'planned' && t(`unit.${status}`)),
    action: t(isDone ? 'sheet.reopenLesson' : 'sheet.markDone'),
    onPress: () => run(toggle),
  };
}
