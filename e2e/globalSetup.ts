import type { FullConfig } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';

export default async function globalSetup(config: FullConfig) {
  const { serveApp } = await tsImport('./serve.ts', import.meta.url);
  return serveApp(Number(new URL(config.projects[0].use.baseURL).port));
}
