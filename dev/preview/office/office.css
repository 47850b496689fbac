.office {
  flex: 1;
  display: grid;
  align-content: start;
  grid-auto-rows: max-content;
  gap: 12px;
  padding: 24px;
  overflow-y: auto;
  background: var(--page);
  color: var(--ink);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;

  h1,
  h2,
  h3,
  strong {
    margin: 0;
    font-family: Figtree-Bold;
    font-weight: normal;
    color: var(--title);
  }
  h2,
  h3 {
    font-size: 16px;
  }
  p,
  ul {
    margin: 0;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  small {
    display: block;
    color: var(--secondary);
  }
  code {
    user-select: all;
  }
  img {
    max-width: 220px;
    border-radius: 8px;
  }
  section,
  form {
    display: grid;
    align-content: start;
    gap: 8px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
  }
  label {
    display: grid;
    gap: 2px;
  }
  label:has([type='checkbox'], [type='radio']) {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  input,
  select,
  textarea {
    min-width: 0;
    padding: 8px;
    border: 1px solid var(--field);
    border-radius: 8px;
    background: var(--card);
    font: inherit;
  }
  button {
    padding: 8px 14px;
    border: 1px solid var(--green);
    border-radius: 8px;
    background: var(--green);
    color: var(--card);
    font: 14px Figtree-Bold;
    cursor: pointer;
  }
  button[aria-current='false'],
  button:disabled {
    background: var(--card);
    color: var(--green);
  }
  [role='alert'] {
    color: var(--red);
  }
  [role='status'] {
    color: var(--green);
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .cards {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
    gap: 12px;
  }
  .columns {
    grid-column: 1 / -1;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
    align-items: start;
    gap: 12px;
  }
  .columns > div,
  .tool > div {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  summary {
    cursor: pointer;
  }
  .tool > summary {
    padding: 8px 0;
    font: 16px Figtree-Bold;
    color: var(--title);
  }
  dl,
  dd {
    margin: 0;
    overflow-wrap: anywhere;
  }
  dl > div {
    display: grid;
    grid-template-columns: 80px 1fr;
  }
  dt {
    color: var(--secondary);
  }
  .inbox {
    height: 96px;
    overflow-y: auto;
  }
}
