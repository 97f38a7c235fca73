@import './fonts.css';

:root {
  color-scheme: light dark;
  accent-color: #0a6cf0;
  background: light-dark(#dedee4, #0e0e10);
  font: 14px/20px Inter;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

iframe {
  border: 10px solid #000;
  border-radius: 40px;
  outline: 1px solid #5a5a5e;
}

aside {
  display: grid;
  gap: 12px;
  width: 330px;
}

h1 {
  margin: 8px 0 0;
  font-size: 22px;
}

fieldset {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #2c2c2e);
}

legend {
  float: left;
  padding: 0;
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

select,
button,
input[type='email'] {
  padding: 3px 6px;
  font: inherit;
}

p {
  margin: 0;
  color: light-dark(#606066, #aeaeb4);
  font-size: 12px;
  line-height: 16px;
}
