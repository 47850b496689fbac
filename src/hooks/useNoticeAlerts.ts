import noop from 'lodash-es/noop';
import { useEffect, useRef, useState } from 'react';
import type { Link } from '../../domain/notices/link';
import { isWanted } from '../../domain/notices/model';
import { openLink } from '../navigation/links';
import { alertOnChanges } from '../services/alertService';
import { askToNotify, scheduleReminders } from '../services/reminderService';
import { useAppSelector } from '../store';
import { selectIsLocked, selectIsUnlocked, selectUserId } from '../store/sessionSlice';
import { useRead } from './useRead';
import { useDevice, useRuntime } from './useRuntime';

/** Asks permission once the customer has seen their account, then keeps its reminders scheduled. */
function useReminders(): void {
  const runtime = useRuntime();
  const home = useRead('getHome', {}, { enabled: false }).data;
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const hasAsked = useAppSelector(state => state.notice.hasAskedPermission);
  const offsetMs = useAppSelector(state => state.clock.offsetMs);
  const preferences = useAppSelector(state => state.preferences);
  const shouldAsk = isUnlocked && home !== undefined && !hasAsked;
  const reminders = isUnlocked && hasAsked && home?.current?.reminders;
  const scheduling = useRef(Promise.resolve());

  useEffect(() => {
    if (shouldAsk) askToNotify(runtime).catch(noop);
  }, [runtime, shouldAsk]);

  useEffect(() => {
    if (!reminders) return;
    const wanted = reminders.filter(reminder => isWanted(reminder, preferences));
    let isLatest = true;
    // A phone replaces its reminders in several steps, so two lists at once would leave a mix.
    scheduling.current = scheduling.current
      .then(() => (isLatest ? scheduleReminders(runtime, wanted, offsetMs) : undefined))
      .catch(noop);
    return () => {
      isLatest = false;
    };
  }, [runtime, reminders, preferences, offsetMs]);
}

/** Opens what a tapped notification is about. While the app is locked, that waits. */
function useTappedNotifications(): void {
  const { notifications } = useDevice();
  const isLocked = useAppSelector(selectIsLocked);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [tapped, setTapped] = useState<Link | null>(null);

  useEffect(() => notifications.onOpen(setTapped), [notifications]);

  useEffect(() => {
    if (!tapped || isLocked) return;
    if (isUnlocked) openLink(tapped);
    setTapped(null);
  }, [tapped, isLocked, isUnlocked]);
}

export function useNoticeAlerts(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectUserId);
  useEffect(() => (userId ? alertOnChanges(runtime) : undefined), [runtime, userId]);
  useReminders();
  useTappedNotifications();
}
