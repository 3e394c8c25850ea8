import { root } from './project.mjs';

/** Bundles desktop/ and its libraries into the one file that the package installs as `hotspot-monitor`. */
export async function buildCommand() {
  // Loaded late, since it may have been installed a moment ago.
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['desktop/cli.ts'],
    outfile: 'dist/hotspot-monitor.mjs',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // ws is CommonJS, and loads Node's own modules with require().
    banner: {
      js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
    },
  });
}
