html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* On a phone, a multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* A covered screen must keep its size, or its list mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#e5dcd0, #0d0a08);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 24px;
    box-shadow:
      0 0 0 8px light-dark(#231813, #3d322b),
      0 24px 64px rgb(35 24 19 / 30%);
    /* Keeps sheets and dialogs, which are fixed, inside the frame. */
    contain: strict;
  }
}
