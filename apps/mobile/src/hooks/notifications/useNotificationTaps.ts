import { StackActions } from '@react-navigation/native';
import type { Dispatch } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useDepartment } from '@/context/DepartmentContext';
import { useServices } from '@/context/ServicesContext';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { NotificationTarget } from '@/services/types';
import { useStoreDispatch, useStoreSelector, useWholeStore } from '@/store';
import { notificationTapped, tapDropped, tapFollowed, tapHeld } from '@/store/slices/notifications';
import { departmentChosen } from '@/store/slices/session';

/** Enters the tapped notification's department. The tap waits in the store for that one's screens. */
function acceptTap(dispatch: Dispatch, target: NotificationTarget): void {
  dispatch(departmentChosen(target.departmentId));
  dispatch(notificationTapped(target));
}

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const store = useWholeStore();

  useEffect(() => {
    return notifications.onTap((target) => {
      const memberships = store.getState().session.account?.memberships ?? [];
      if (!memberships.some(({ departmentId }) => departmentId === target.departmentId)) return;

      const wouldLoseText = store.getState().notifications.sheetsWithText > 0;
      if (wouldLoseText) store.dispatch(tapHeld(target));
      else acceptTap(store.dispatch, target);
    });
  }, [notifications, store]);
}

/** The two answers to a tap that waits because of typed text, or null when none waits. */
export function useHeldTap(): { accept: () => void; drop: () => void } | null {
  const dispatch = useStoreDispatch();
  const target = useStoreSelector((state) => state.notifications.heldTap);
  const wouldLoseText = useStoreSelector((state) => state.notifications.sheetsWithText > 0);

  // Text that was on its way to the server may arrive before the member answers.
  useEffect(() => {
    if (target && !wouldLoseText) acceptTap(dispatch, target);
  }, [dispatch, target, wouldLoseText]);

  if (!target) return null;
  return { accept: () => acceptTap(dispatch, target), drop: () => dispatch(tapDropped()) };
}

/**
 * Opens the waiting tap's shift, or the inbox when it has none. Call it above the stack:
 * a navigator that is still mounting undoes a move made by one of its own screens.
 */
export function useFollowTap(): void {
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const department = useDepartment();
  const target = useStoreSelector((state) => state.notifications.tapped);

  useEffect(() => {
    if (target?.departmentId !== department.id) return;
    dispatch(tapFollowed());

    const { shiftId } = target;
    if (shiftId) navigation.dispatch(StackActions.push('ShiftDetail', { shiftId }));
    else navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
  }, [department.id, dispatch, navigation, target]);
}
