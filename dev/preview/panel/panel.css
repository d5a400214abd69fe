body {
  background: #dce1f2;
  color: #00103d;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  margin: 0;
}
main {
  align-items: flex-start;
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  padding: 16px;
}
iframe {
  background: #060c24;
  border: solid #060c24;
  border-radius: 28px;
  border-width: 28px 10px;
  box-shadow: 0 12px 40px #00103d33;
  height: min(792px, 100vh - 88px);
  width: 390px;
}
aside {
  display: grid;
  flex: 0 1 460px;
  gap: 12px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
section {
  background: #fff;
  border-radius: 20px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
}
h2 {
  font: 15px Inter-Bold;
  margin: 0;
  width: 100%;
}
p {
  color: #56608a;
  margin: 0;
  width: 100%;
}
code {
  user-select: all;
}
label {
  align-items: center;
  display: flex;
  justify-content: space-between;
  min-height: 28px;
  width: 100%;
}
button,
select {
  background: #e5ecff;
  border: 0;
  border-radius: 10px;
  color: #002682;
  cursor: pointer;
  font: 13px Inter-SemiBold;
  padding: 7px 12px;
  text-align: left;
}
select {
  width: 170px;
}
button:active {
  background: #b3c3ff;
}
.notification {
  width: 100%;
}
.notification span {
  display: block;
  font-family: Inter-Regular;
}
@media (max-width: 480px) {
  main {
    padding: 0;
  }
  iframe {
    border: 0;
    border-radius: 0;
    height: 100vh;
    width: 100vw;
  }
}
