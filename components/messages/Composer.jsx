import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { describeError } from '../../firebase/errors';
import { messageBodySchema } from '../../league/schemas/chat';
import { showErrorToast } from '../../utils/toasts';
import { Field, IconButton, Input, Notice } from '../ui';

export default function Composer({ lockReason, onSubmit }) {
  const [text, setText] = useState('');
  const parsed = messageBodySchema.safeParse(text);

  const sendText = () => {
    if (!parsed.success) return;
    setText('');
    onSubmit(parsed.data).catch((error) => {
      setText(text);
      showErrorToast(describeError(error).message);
    });
  };

  // Only a browser's key events have shiftKey; on a phone, Return adds a line.
  const sendOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    sendText();
  };

  return (
    <View style={tw`border-t border-gray-200 bg-white px-3 py-2`}>
      {lockReason ? (
        <Notice tone="neutral" message={lockReason} />
      ) : (
        <Field error={text.trim() === '' ? null : parsed.error?.issues[0]}>
          <View style={tw`flex-row items-end gap-2`}>
            <Input
              multiline
              aria-label="Message"
              placeholder="Message"
              value={text}
              onChangeText={setText}
              onKeyPress={sendOnEnter}
              style={tw`max-h-32 min-h-11 flex-1 rounded-2xl bg-gray-50 py-2.5`}
            />
            <IconButton
              icon="send"
              label="Send"
              variant="primary"
              disabled={!parsed.success}
              onPress={sendText}
            />
          </View>
        </Field>
      )}
    </View>
  );
}
