:root {
  color-scheme: light dark;
  --accent: light-dark(#5b2a4a, #e2b5d0);
  --card: light-dark(#fff, #252529);
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#f0ede8, #18181c);
  font: 14px/1.45 Inter-Regular, NotoSansThai-Regular, sans-serif;
}

/* The app, and the sheets and dialogs that it appends to the body. */
#root,
body > div:not(:empty) {
  position: fixed;
  inset: 0;
  display: flex;
  contain: strict;
}

#root > p {
  margin: auto;
}

/* A covered screen must keep its size, or its list would mount every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#tools {
  position: fixed;
  inset: 0;
  display: none;
  overflow: auto;
  padding: 16px;
  background: inherit;
}

#tools:target {
  display: block;
}

#tools h1,
#tools h2 {
  margin: 22px 0 4px;
  color: var(--accent);
  font: 16px Manrope-Bold;
}

#tools h1 {
  margin-top: 0;
  font-size: 24px;
}

#tools p {
  margin: 0 0 10px;
}

#tools a {
  color: var(--accent);
}

#tools button {
  margin: 0 6px 6px 0;
  padding: 10px 14px;
  border: 1px solid #8885;
  border-radius: 10px;
  background: var(--card);
  color: var(--accent);
  font: 13px Inter-SemiBold;
  cursor: pointer;
}

#tools .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
}

#tools .samples button {
  padding: 5px;
  font-size: 11px;
}

#tools .samples [aria-pressed='true'] {
  outline: 2px solid var(--accent);
}

#tools .samples img {
  width: 100%;
  height: 54px;
  border-radius: 6px;
  object-fit: cover;
  object-position: top;
}

.lens,
.lens > video,
.lens > img,
.lens > p {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.lens > video {
  object-fit: cover;
}

.lens > img {
  object-fit: contain;
}

.lens > p {
  display: grid;
  place-items: center;
  margin: 0;
  color: #fff;
}

.lens-sources {
  position: absolute;
  inset: auto 8px 10px;
  z-index: 1;
  display: flex;
  gap: 6px;
}

.lens-sources > * {
  flex: 1 1 auto;
  min-width: 0;
  height: 48px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  appearance: none;
  field-sizing: content;
  background: #38383e;
  color: #fff;
  font: 13px Inter-SemiBold;
  text-align: center;
  cursor: pointer;
}

@media (min-width: 820px) {
  #root,
  body > div:not(:empty) {
    inset: 0 auto 0 calc(50% - var(--phone-width));
    width: var(--phone-width);
    height: var(--phone-height);
    margin-block: auto;
    border-radius: 24px;
  }

  #root {
    box-shadow: 0 0 0 9px #2c2c30, 0 24px 60px #0004;
  }

  #tools {
    inset: 0 auto 0 calc(50% + 36px);
    display: block;
    align-content: safe center;
    width: 330px;
    background: none;
  }

  #tools > a {
    display: none;
  }
}
