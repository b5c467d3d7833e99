@import './fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 0;
  padding: 24px;
  background: #25262b;
  color: #fff;
  color-scheme: dark;
  font: 14px Nunito-SemiBold;
}

h1,
h2 {
  margin: 0;
  font: 24px Nunito-Black;
}

h2 {
  color: #a3a3a8;
  font-size: 14px;
}

section {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 12px;
  width: 260px;
}

section > :not(label, select, input) {
  grid-column: 1 / -1;
}

p {
  margin: 0;
  color: #a3a3a8;
  font-size: 12px;
  text-align: center;
}

select,
button {
  min-width: 124px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #3a3b43;
  font: inherit;
}

input {
  width: 20px;
  height: 20px;
  accent-color: #c91d24;
}

iframe {
  border: 0;
  background: #000;
  box-shadow: 0 0 0 10px #111114;
}

#watch {
  justify-self: center;
  width: var(--watch-size);
  height: var(--watch-size);
  margin: 16px 0;
  border-radius: 50%;
}

#phone {
  width: var(--phone-width);
  height: 780px;
  border-radius: 28px;
}

#haptic-log {
  height: 200px;
  margin: 0;
  padding: 12px 12px 12px 44px;
  overflow-y: auto;
  border-radius: 12px;
  background: #1c1d23;
  color: #f1d48d;
}
