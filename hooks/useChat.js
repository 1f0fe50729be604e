import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { getConversationPath } from '../constants/paths';
import { useAccount } from '../context/account';
import { useIsOffline } from '../context/connection';
import { useServices } from '../context/services';
import { callAction } from '../firebase/actions';
import { listUnsent } from '../firebase/offline/messageQueue';
import * as queries from '../firebase/queries/chat';
import { getPairId, getPartnerId } from '../league/documentIds';
import { useIsAppActive } from './useIsAppActive';
import { useLiveData, useLivePages } from './useLiveData';
import { useObservable } from './useObservable';
import { usePlayerSummary } from './usePlayers';
import { useActionCaller, useRequest } from './useRequest';

export const useConversations = () =>
  useLivePages(queries.selectDirectConversations(useAccount().userId), 15);

export const useUnreadCounts = () =>
  useLiveData(queries.selectUnreadCounts(useAccount().userId)).data?.byConversation ?? {};

export const useUnsentMessages = () => listUnsent(useObservable(useAccount().messageQueue));

export const useConversationPartner = (conversationId) =>
  usePlayerSummary(getPartnerId(conversationId, useAccount().userId));

/** `run({ userId })` opens the direct conversation with that player. Offline, its first message creates it. */
export function useConversationOpener() {
  const { userId } = useAccount();
  const isOffline = useIsOffline();
  const callServer = useActionCaller();
  return useRequest(async (input) => {
    if (!isOffline) await callServer('openConversation', input);
    router.push(getConversationPath(getPairId(userId, input.userId)));
  });
}

/** A conversation's stored and queued messages, newest first. */
export function useMessages(conversationId) {
  const { clock } = useServices();
  const { userId, messageQueue } = useAccount();
  const isOffline = useIsOffline();
  const result = useLivePages(queries.selectMessages(conversationId), 25);
  const stored = result.data;
  const queued = useObservable(messageQueue).filter(
    (message) =>
      message.conversationId === conversationId &&
      !stored?.some(({ id }) => id === message.clientId),
  );

  useEffect(() => {
    if (stored) messageQueue.acknowledge(stored.map((message) => message.id));
  }, [messageQueue, stored]);
  useEffect(() => messageQueue.observeConversation(conversationId), [messageQueue, conversationId]);

  return {
    ...result,
    isHistoryLoaded: stored !== undefined,
    // Offline with nothing mirrored, the thread still accepts messages.
    data:
      stored || (isOffline && !result.error) ? [...queued.reverse(), ...(stored ?? [])] : undefined,
    sendMessage: (body) =>
      messageQueue.enqueue({
        conversationId,
        clientId: randomUUID(),
        senderId: userId,
        body,
        createdAt: clock.getNow(),
      }),
  };
}

/** Marks a direct conversation as read while it is on screen. */
export function useReadReceipt(conversationId) {
  const { client } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const messageId = useLiveData(queries.selectConversation(conversationId)).data?.lastMessage?.id;
  const shouldMarkRead =
    useUnreadCounts()[conversationId] > 0 && isFocused && isAppActive && !isOffline;

  useEffect(() => {
    // After a failure the conversation stays unread, and the next visit marks it.
    if (shouldMarkRead && messageId)
      callAction(client, 'markConversationRead', { conversationId, messageId }).catch(() => {});
  }, [client, conversationId, messageId, shouldMarkRead]);
}
