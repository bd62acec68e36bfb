// Prints the size of each exported bundle by package.
// Usage: node measureBundle.js <output directory of `expo export --no-bytecode --source-maps`>
const fs = require('node:fs');
const { SourceMap } = require('node:module');
const path = require('node:path');

const ROW_COUNT = 25;
const PACKAGE_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function countBytesByPackage(bundlePath) {
  const sourceMap = new SourceMap(JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')));
  const byteCountByPackage = new Map();
  // Metro starts each module on a new line.
  for (const [lineIndex, line] of fs.readFileSync(bundlePath, 'utf8').split('\n').entries()) {
    const { generatedLine, originalSource } = sourceMap.findEntry(lineIndex, line.length / 2);
    const isMapped = generatedLine === lineIndex && originalSource;
    const name = isMapped ? (PACKAGE_PATTERN.exec(originalSource)?.[1] ?? 'app') : 'JSON modules';
    byteCountByPackage.set(name, (byteCountByPackage.get(name) ?? 0) + Buffer.byteLength(line));
  }
  return byteCountByPackage;
}

function printRow(name, byteCount) {
  console.log(`${String(Math.round(byteCount / 1000)).padStart(6)} kB  ${name}`);
}

const outputDirectory = process.argv[2];
const fileNames = fs.readdirSync(outputDirectory, { recursive: true });
for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
  const bundlePath = path.join(outputDirectory, fileName);
  printRow(fileName, fs.statSync(bundlePath).size);
  [...countBytesByPackage(bundlePath)]
    .sort((left, right) => right[1] - left[1])
    .slice(0, ROW_COUNT)
    .forEach(([name, byteCount]) => printRow(name, byteCount));
}
