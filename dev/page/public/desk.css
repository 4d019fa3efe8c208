.desk {
  --ground: #f1f5f9;
  --ink: #0b1b2e;
  --soft-ink: #3a4a5e;
  --blue: #0b3b75;
  --tint: #dde8f6;
  --amber: #ffc43d;
  --rule: 1px solid #b9c6d6;

  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: auto;
  color: var(--ink);
  font:
    14px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  background:
    linear-gradient(#e4ebf3 1px, transparent 1px) 0 0 / 24px 24px,
    linear-gradient(90deg, #e4ebf3 1px, transparent 1px) 0 0 / 24px 24px,
    var(--ground);

  :where(*) {
    box-sizing: border-box;
  }
  :where(h1, h2, p, ol, ul, dl, dd) {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  :where(h2) {
    font-size: 16px;
  }
  :where(a) {
    color: var(--blue);
  }
  :where(button, select) {
    padding: 0;
    border: 0;
    color: inherit;
    font: inherit;
    background: none;
    cursor: pointer;
  }

  .caps {
    color: var(--soft-ink);
    font-size: 10.5px;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .link {
    color: var(--blue);
    font-size: 13px;
    text-decoration: underline;
  }
  .action {
    padding: 9px 14px;
    border: 2px solid var(--blue);
    border-radius: 4px;
    color: white;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
    background: var(--blue);
    &.quiet {
      color: var(--blue);
      background: white;
    }
    &:hover {
      filter: brightness(0.93);
    }
    &:active {
      filter: brightness(0.8);
    }
  }

  > header {
    display: flex;
    gap: 12px;
    align-items: center;
    padding: 9px 20px;
    color: white;
    background: var(--ink);
    h1 {
      font-size: 19px;
    }
    > p {
      flex: 1;
      padding-left: 12px;
      border-left: 1px solid var(--soft-ink);
      color: #b9c6d6;
    }
    > button {
      padding: 6px 14px;
      border: var(--rule);
      border-radius: 4px;
      font-weight: 700;
      &:hover {
        background: var(--blue);
      }
    }
  }

  :popover-open {
    display: grid;
    gap: 12px;
    inset: 56px 20px auto auto;
    width: 320px;
    padding: 16px;
    border: 2px solid var(--ink);
    border-radius: 4px;
    dt {
      margin-top: 8px;
    }
    dd {
      font-weight: 700;
      user-select: all;
    }
  }

  .steps {
    display: flex;
    border-bottom: var(--rule);
    background: white;
    li {
      display: flex;
      flex: 1;
      gap: 12px;
      align-items: center;
      padding: 10px 20px;
      counter-increment: step;
      & + li {
        border-left: var(--rule);
      }
      &::before {
        content: counter(step);
        color: var(--blue);
        font-size: 30px;
        font-weight: 800;
        line-height: 1;
      }
    }
  }

  .stations {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    gap: 12px 0;
    place-content: center space-evenly;
    padding: 10px 0;
  }

  .tags {
    display: flex;
    gap: 20px;
    align-items: center;
    padding-left: 20px;
    border-top: var(--rule);
    white-space: nowrap;
    background: white;
    ul {
      display: flex;
      gap: 8px;
      padding: 10px 20px 10px 0;
      overflow-x: auto;
    }
    li button {
      padding: 5px 10px;
      border: var(--rule);
      border-radius: 4px;
      font-size: 12px;
      text-align: left;
      &:hover {
        background: var(--tint);
      }
      &[aria-pressed='true'] {
        border-color: var(--blue);
        color: white;
        background: var(--blue);
      }
    }
    strong {
      display: block;
      font-size: 14px;
    }
  }

  dialog[open] {
    display: flex;
    gap: 24px;
    align-items: start;
    padding: 24px;
    border: 0;
    border-radius: 4px;
    background: var(--ground);
    &::backdrop {
      background: #0b1b2eb0;
    }
    img {
      max-height: 80vh;
      border: var(--rule);
    }
    form {
      display: grid;
      gap: 12px;
      width: 240px;
    }
  }

  @media (max-width: 800px) {
    > header,
    .steps,
    dialog[open] {
      flex-wrap: wrap;
    }
    > header > p,
    .steps li {
      flex-basis: 100%;
    }
  }
}
