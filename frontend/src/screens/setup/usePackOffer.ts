import { offeredFiles } from '@chalkpack/core/install/manifest';
import { PACK_FILE_NAMES, type PackFileName } from '@chalkpack/schemas/manifest';
import { useState } from 'react';
import { useAppSelector, useRecords } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { useServices } from '../../hooks/useServices';

export type PartState = 'ready' | 'outdated' | 'damaged' | 'absent' | 'waiting' | 'arriving';

export interface PackPart {
  name: PackFileName;
  /** To download where the server has said, else on this phone. */
  size: number;
  state: PartState;
  /** Ticked for the next download. */
  chosen: boolean;
}

export interface PackOffer {
  parts: PackPart[];
  /** The server has a model that this phone has too little memory for. */
  modelLeftOut: boolean;
  toggle: (name: PackFileName) => void;
}

/** Puts together what is installed, what the server offers and what the user has ticked. */
export function usePackOffer(): PackOffer {
  const { totalMemory } = useServices().device;
  const manifest = useAppSelector((state) => state.download.manifest);
  const arriving = useAppSelector((state) => state.download.file);
  const installed = useRecords('packFiles');
  const requests = useRecords('packRequests');
  const damaged = usePack().status === 'damaged';
  const [unticked, setUnticked] = useState<Partial<Record<PackFileName, boolean>>>({});
  const offered = manifest ? offeredFiles(manifest, totalMemory) : [];

  const parts = PACK_FILE_NAMES.flatMap((name): PackPart[] => {
    const here = installed.find(({ id }) => id === name);
    const there = offered.find((file) => file.name === name);
    const size = (there ?? here)?.size;
    if (size === undefined) return [];
    if (arriving === name) return [{ name, size, state: 'arriving', chosen: false }];
    if (requests.some(({ id }) => id === name))
      return [{ name, size, state: 'waiting', chosen: false }];
    const chosen = !unticked[name];
    if (!here) return [{ name, size, state: 'absent', chosen }];
    if (name === 'library.db' && damaged) return [{ name, size, state: 'damaged', chosen }];
    if (there && there.sha256 !== here.sha256) return [{ name, size, state: 'outdated', chosen }];
    return [{ name, size, state: 'ready', chosen: false }];
  });

  const hasModel = (files: { name: string }[]): boolean =>
    files.some(({ name }) => name === 'model.gguf');
  return {
    parts,
    modelLeftOut: hasModel(manifest?.files ?? []) && !hasModel(offered),
    toggle: (name) => setUnticked({ ...unticked, [name]: !unticked[name] }),
  };
}
