import type { ReactElement } from 'react';
import { openDialler } from '../../device/dialler';
import { useText } from '../../hooks/useText';
import { confirm } from '../../state/prompts';
import { numbersIn } from '../../utils/phones';
import { Button, IconButton, Inline, Stack, Txt } from '../UI';

/** Somebody's phone: a tap on the number calls it, and the button beside it starts a text. */
export function PhoneLine({ name, phone }: { name: string; phone: string }): ReactElement {
  const t = useText();
  const numbers = numbersIn(phone);
  const open = (address: string): void =>
    void openDialler(address).catch(() =>
      confirm({ title: t('common.notDone'), message: t('absent.cannotDial', { phone }) }),
    );
  return (
    <Stack gap={4}>
      {numbers.length !== 1 && <Txt selectable>{phone}</Txt>}
      {numbers.map((number) => {
        const shown = numbers.length === 1 ? phone : number;
        return (
          <Inline key={number} gap={4}>
            <Stack grow>
              <Button
                icon="call-outline"
                label={shown}
                name={t('absent.call', { name, phone: shown })}
                onPress={() => open(`tel:${number}`)}
              />
            </Stack>
            <IconButton
              icon="chatbubble-outline"
              label={t('absent.text', { name, phone: shown })}
              onPress={() => open(`sms:${number}`)}
            />
          </Inline>
        );
      })}
    </Stack>
  );
}
