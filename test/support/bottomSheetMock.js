const libraryMock = require('@gorhom/bottom-sheet/mock');
const { createContext, use, useImperativeHandle, useLayoutEffect, useState } = require('react');

const SetSheetContentContext = createContext(null);

function BottomSheetModalProvider({ children }) {
  const [sheetContent, setSheetContent] = useState(null);
  return (
    <SetSheetContentContext value={setSheetContent}>
      {children}
      {sheetContent}
    </SetSheetContentContext>
  );
}

/** Renders in the provider, as the real modal does. The library's mock renders in place. */
function BottomSheetModal({ ref, children }) {
  const setSheetContent = use(SetSheetContentContext);
  useImperativeHandle(ref, () => ({ present() {} }), []);
  useLayoutEffect(() => {
    setSheetContent(children);
    return () => setSheetContent(null);
  }, [children, setSheetContent]);
  return null;
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider };
