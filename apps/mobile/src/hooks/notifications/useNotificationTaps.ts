import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDepartment } from '@/context/DepartmentContext';
import { useServices } from '@/context/ServicesContext';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useStoreDispatch, useStoreSelector, useWholeStore } from '@/store';
import { notificationTapped, tapFollowed } from '@/store/slices/notifications';
import { departmentChosen } from '@/store/slices/session';

/** Enters the tapped notification's department. The tap waits in the store for that one's screens. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const store = useWholeStore();

  useEffect(() => {
    return notifications.onTap((target) => {
      const memberships = store.getState().session.account?.memberships ?? [];
      if (!memberships.some(({ departmentId }) => departmentId === target.departmentId)) return;

      store.dispatch(departmentChosen(target.departmentId));
      store.dispatch(notificationTapped(target));
    });
  }, [notifications, store]);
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
