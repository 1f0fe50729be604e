import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useAccount } from '../../context/account';
import { showRequestError } from '../../hooks/useRequest';
import { messageBodySchema } from '../../league/schemas/chat';
import { Field, IconButton, Input, Notice } from '../ui';
import { getPlatformInputProps } from './composerInput';

export default function Composer({ conversationId, lockReason, onSubmit }) {
  const { draftsByConversation } = useAccount();
  const [text, setText] = useState(draftsByConversation.get(conversationId) ?? '');
  const parsed = messageBodySchema.safeParse(text);

  const saveDraft = (nextText) => {
    setText(nextText);
    draftsByConversation.set(conversationId, nextText);
  };
  const sendText = () => {
    if (!parsed.success) return;
    saveDraft('');
    onSubmit(parsed.data).catch((error) => {
      saveDraft(text);
      showRequestError(error);
    });
  };
  const platformProps = getPlatformInputProps(sendText);

  return (
    <View style={tw`border-t border-gray-200 bg-white px-3 py-2`}>
      {lockReason ? (
        <Notice tone="neutral" message={lockReason} />
      ) : (
        <Field error={text.trim() === '' ? null : parsed.error?.issues[0]}>
          <View style={tw`flex-row items-end gap-2`}>
            <Input
              {...platformProps}
              multiline
              aria-label="Message"
              placeholder="Message"
              value={text}
              onChangeText={saveDraft}
              style={[
                tw`max-h-32 min-h-11 flex-1 rounded-2xl bg-gray-50 py-2.5`,
                platformProps.style,
              ]}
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
