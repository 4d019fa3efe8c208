import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../kit/button';
import { InputBox } from '../kit/input';
import { Labelled } from '../kit/labelled';

const LABEL = 'Truck, plate or ticket number';

/** `onFind` says whether the text was understood. If not, it stays to be corrected. */
export function ManualEntry({ onFind }: { onFind(text: string): boolean }) {
  const [text, setText] = useState('');
  const empty = text.trim() === '';
  function find() {
    if (empty) return;
    Keyboard.dismiss();
    if (onFind(text)) setText('');
  }
  return (
    <Labelled label={LABEL}>
      <InputBox
        aria-label={LABEL}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        maxLength={60}
        value={text}
        onChangeText={setText}
        onSubmitEditing={find}
        button={<IconButton label="Find" icon={ArrowRight} disabled={empty} onPress={find} />}
      />
    </Labelled>
  );
}
