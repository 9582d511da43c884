import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../launchChromium.js';
import { captureScenario } from './captureScenario.js';
import { openPreview } from './openPreview.js';
import { startDemoServer } from './startDemoServer.js';

// Usage: npm run screenshots [-- <area>[/<scenario name prefix>] ...]

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

async function listScenarios(selectors) {
  const scenarios = [];
  for (const selector of selectors.length > 0 ? selectors : await readdir(SCENARIO_DIRECTORY)) {
    const [area, namePrefix = ''] = selector.replace(/\.js$/, '').split('/');
    const areaModule = await import(new URL(`${area}.js`, SCENARIO_DIRECTORY));
    const matches = areaModule.scenarios.filter(({ name }) => name.startsWith(namePrefix));
    scenarios.push(...matches.map((scenario) => ({ ...scenario, area })));
  }
  return scenarios;
}

const scenarios = await listScenarios(process.argv.slice(2));
const browser = await launchChromium({ args: ['--use-fake-device-for-media-stream'] });
const [server, preview] = await Promise.all([startDemoServer(), openPreview()]);

try {
  for (const scenario of scenarios) {
    const outputPath = path.join(OUTPUT_DIRECTORY, scenario.area, `${scenario.name}.png`);
    await mkdir(path.dirname(outputPath), { recursive: true });
    const problems = await captureScenario({ browser, server, previewUrl: preview.url }, scenario, outputPath);
    console.log([path.relative(process.cwd(), outputPath), ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }
} finally {
  await browser.close();
  await Promise.all([server.stop(), preview.stop()]);
}
