import type { SheetView } from '../../state/sheetView';
import { namesakeTags } from '../../utils/namesakes';
import type { Tagger } from '../../utils/sheetValues';

/** Tells a class's namesakes apart where only their names are shown. */
export const tagsIn = ({ rows, others }: SheetView): Tagger =>
  namesakeTags(
    [...rows, ...others].map(({ personId, fullName }) => ({ id: personId, name: fullName })),
  );
