// Times the counter's search. `npm run benchmark:app` passes `--jitless`, so that Node interprets
// the code as Hermes does on a phone.
const path = require('node:path');
const vm = require('node:vm');

const { transformFileSync } = require('@babel/core');

const ITEM_COUNT = 5000;
const RUN_COUNT = 101;
const FRAME_MS = 1000 / 60;
const NAMES = ['Jamón ibérico', 'Beef mince', 'Pork loin', 'Lamb shoulder'];
const QUALITIES = ['extra', 'organic', 'sliced', 'cured 24 months', 'frozen'];
const SEARCHES = ['e', 'jamon', 'beef mince organic', '49', 'no such item'];

function buildItem(index) {
  return {
    id: `${String(index).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `${NAMES[index % NAMES.length]} ${QUALITIES[index % QUALITIES.length]} ${index}`,
    plu: index + 1,
    barcode: String(8400000000000 + index),
  };
}

/** Measures processor time, which other work on the machine does not inflate. */
function measureMedianMs(operation, runCount) {
  const durations = Array.from({ length: runCount }, () => {
    const startUsage = process.cpuUsage();
    operation();
    const { user, system } = process.cpuUsage(startUsage);
    return (user + system) / 1000;
  }).sort((a, b) => a - b);
  return Number(durations[Math.floor(runCount / 2)].toFixed(2));
}

/** Loads a module of `src/` through the Babel preset that compiles it for the phone. */
function loadSourceModule(filePath) {
  const { code } = transformFileSync(`${filePath}.js`);
  const moduleExports = {};
  const loadDependency = name =>
    name.startsWith('.')
      ? loadSourceModule(path.resolve(filePath, '..', name))
      : require(name);
  vm.compileFunction(code, ['exports', 'require'])(
    moduleExports,
    loadDependency,
  );
  return moduleExports;
}

const { createItemIndex } = loadSourceModule('src/utils/itemIndex');
const items = Array.from({ length: ITEM_COUNT }, (_, index) =>
  buildItem(index),
);
const { searchItems } = createItemIndex(items);
const results = SEARCHES.map(search => {
  const medianMs = measureMedianMs(() => searchItems(search), RUN_COUNT);
  return {
    search,
    matchCount: searchItems(search).length,
    medianMs,
    isWithinFrame: medianMs <= FRAME_MS,
  };
});

console.table(results);
console.log(
  `Indexing ${ITEM_COUNT} items, once per catalogue: ${measureMedianMs(() => createItemIndex(items), 11)} ms`,
);
