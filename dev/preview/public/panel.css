.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #cbd5e1;
  color: #111827;
  font: 13px/18px Rubik-Regular;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 8px solid #0f172a;
  border-radius: 44px;
  background: #f9fafb;
}

.panel,
.panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.panel {
  gap: 18px;
  width: 200px;
  max-height: 100%;
  overflow: auto;
}

.panel h2 {
  margin: 0;
  font: 12px Rubik-Medium;
}

.panel button,
.panel label,
.panel output {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
}

.panel button,
.panel label {
  cursor: pointer;
}

.panel button:hover {
  background: #dbeafe;
}

.panel input {
  margin: 0;
}

.panel output {
  flex-wrap: wrap;
}

.panel strong {
  font: 16px/18px Rubik-SemiBold;
  user-select: all;
}

/* In a narrow window the panel is a horizontally scrolling bar below the app. */
@media (max-width: 680px) {
  .preview {
    flex-direction: column;
    gap: 0;
  }

  .preview iframe {
    flex: 1;
    width: min(100%, 430px);
    min-height: 0;
    border: 0;
    border-radius: 0;
  }

  .panel,
  .panel section {
    flex: none;
    flex-direction: row;
    align-items: center;
    white-space: nowrap;
  }

  .panel {
    box-sizing: border-box;
    width: 100%;
    padding: 4px 8px;
    scrollbar-width: thin;
  }
}
