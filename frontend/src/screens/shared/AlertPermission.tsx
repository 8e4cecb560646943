import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { syncAlerts } from '../../state/alerts';

/** Mounted once an alert is needed. It asks for notifications, and says so if they are off. */
export function AlertPermission({ without }: { without: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { alerts, openAlarmSettings, openSystemSettings } = useServices();
  const [allowed, setAllowed] = useState(true);

  useEffect(() => {
    function check(): void {
      void dispatch(syncAlerts());
      alerts.isAllowed().then(setAllowed, () => setAllowed(false));
    }
    alerts.ask().then(check, check);
    const watch = AppState.addEventListener('change', check);
    return () => watch.remove();
  }, [alerts, dispatch]);

  if (allowed) {
    return (
      openAlarmSettings && (
        <Button kind="plain" label="Ringing late? Allow alarms" onPress={openAlarmSettings} />
      )
    );
  }
  return (
    <Notice
      message="Notifications are off."
      detail={without}
      actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
    />
  );
}
