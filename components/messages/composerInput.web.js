/** In a browser, Enter sends and Shift+Enter adds a line. */
export function getPlatformInputProps(sendText) {
  return {
    rows: 1,
    style: { fieldSizing: 'content' },
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      sendText();
    },
  };
}
