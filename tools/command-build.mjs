import { root } from './project.mjs';

/** Compiles desktop/ into the one file that the package installs as `hotspot-monitor`. */
export async function buildCommand() {
  // Loaded late, since it may have been installed a moment ago.
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['desktop/cli.ts'],
    outfile: 'dist/hotspot-monitor.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}
