import type { ReactNode } from 'react';
import { requestDemoData } from '../demo/request';

export function DemoDataControl(): ReactNode {
  return (
    <button type="button" onClick={requestDemoData}>
      Load a demo class and notes
    </button>
  );
}
