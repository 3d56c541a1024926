import type { ReactElement } from 'react';
import { Txt } from '../../components/UI';
import { Link } from './Link';
import { splitAtLinks } from './splitAtLinks';

/** What somebody wrote, in which a web address opens. */
export function LinkedText({ children }: { children: string }): ReactElement {
  return (
    <Txt selectable>
      {splitAtLinks(children).map(({ text, address }, place) =>
        address ? <Link key={place} text={text} address={address} /> : text,
      )}
    </Txt>
  );
}
