/**
 * Runs in the page before the app. Counts the messages to SQLite's worker in
 * `window.activity.sqlCount`, and records in `renderedTexts` the text of every element that React
 * rendered again, through the hook that React offers its developer tools.
 */
export default function installActivityProbe() {
  window.activity = { sqlCount: 0, renderedTexts: [] };

  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function countMessage(...parameters) {
    window.activity.sqlCount += 1;
    return postMessage.apply(this, parameters);
  };

  function recordRenders(fiber) {
    const previous = fiber.alternate;
    if (fiber.stateNode instanceof Element && fiber.memoizedProps !== previous?.memoizedProps) {
      window.activity.renderedTexts.push(fiber.stateNode.textContent);
    }
    if (fiber.child !== previous?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        recordRenders(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => recordRenders(root.current),
  };
}
