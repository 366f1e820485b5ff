import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useServices } from '../../contexts/ServicesContext.js';

const usePermissionStore = create(() => ({ permission: null }));

function storePermission(permission) {
  usePermissionStore.setState({ permission });
}

/** `permission` is 'granted', 'denied', 'undetermined', or null until known. It is read again when the app resumes. */
export function usePushPermission() {
  const { push } = useServices();
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    const readPermission = () => push.getPermission().then(storePermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  const requestPermission = useCallback(() => push.requestPermission().then(storePermission), [push]);
  return { permission, requestPermission };
}
