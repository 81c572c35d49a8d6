body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: #0d0e0f;
  color: #fff;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  width: 390px;
  height: min(844px, calc(100vh - 40px));
  border: 8px solid #30343a;
  border-radius: 28px;
}
#panel {
  width: 360px;
  max-width: calc(100vw - 32px);
  max-height: min(860px, calc(100vh - 24px));
  overflow-y: auto;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 20px 0 8px;
  color: #a3a8af;
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
p,
small {
  margin: 0;
  color: #a3a8af;
}
button,
select {
  padding: 8px 12px;
  border: 1px solid #3a3e45;
  border-radius: 10px;
  background: #24272c;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button:hover {
  border-color: #8dc28a;
}
button small {
  display: block;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  margin-bottom: 6px;
}
select {
  width: 190px;
}
.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 8px;
}
@media (max-width: 480px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
