.message {
  display: grid;
  gap: 8px;
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 10px;
  background: #1e2024;
  overflow-wrap: anywhere;
}
.message summary {
  cursor: pointer;
}
.message p {
  white-space: pre-wrap;
}
.message code {
  font-size: 22px;
  letter-spacing: 4px;
  user-select: all;
}
