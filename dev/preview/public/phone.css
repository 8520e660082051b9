html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has no scroll bar gutter and no focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop browser's env(safe-area-inset-*) is 0; the element that measures it gets a phone's. */
[style*='safe-area-inset-top'] {
  padding: 44px 0 20px !important;
}

/* A covered screen keeps its layout on a phone. At zero height, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.system-dialog {
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  font: 16px Rubik-Regular;
}

.system-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.system-dialog input,
.system-dialog button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #9ca3af;
  border-radius: 12px;
  font: inherit;
}

.system-dialog input {
  grid-column: span 2;
}

.system-notice {
  position: fixed;
  inset: 48px 10px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #1f2937f2;
  color: #f9fafb;
  font: 14px/20px Rubik-Regular;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.system-notice::first-line {
  font-family: Rubik-SemiBold;
}
