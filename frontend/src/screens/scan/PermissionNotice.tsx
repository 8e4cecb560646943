import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { usePermission, type Input } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

const USES: Record<Input, string> = { camera: 'scan', microphone: 'ask by voice' };

/** Links to system settings while any of `inputs` is denied. Otherwise it draws nothing. */
export function PermissionNotice({ inputs }: { inputs: readonly Input[] }): ReactNode {
  const services = useServices();
  const permissions = { camera: usePermission('camera'), microphone: usePermission('microphone') };
  const denied = inputs.filter((input) => permissions[input].state === 'denied');
  if (denied.length === 0) return null;

  function openSettings(): Promise<void> {
    for (const input of denied) permissions[input].forgetRefusal();
    return services.openSystemSettings();
  }

  const [are, them] = denied.length > 1 ? ['are', 'them'] : ['is', 'it'];
  return (
    <Notice
      message={`The ${denied.join(' and ')} ${are} turned off.`}
      detail={`To ${denied.map((input) => USES[input]).join(' or ')}, allow ${them} in your phone’s settings.`}
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
