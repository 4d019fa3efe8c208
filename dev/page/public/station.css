/* The app always lays out 360 wide; the handset is scaled to fit three across. */
.desk .station {
  --scale: 0.7;
  --side: 146px;
  --height: clamp(640px, (100vh - 292px) / var(--scale), 760px);
  @media (max-width: 420px) {
    --side: calc(100vw - 272px);
  }
  @media (min-width: 1420px) {
    --scale: 0.8;
    --side: 148px;
  }
  @media (min-width: 1660px) and (min-height: 870px) {
    --scale: 0.9;
    --side: 180px;
  }
  @media (min-width: 1860px) and (min-height: 932px) {
    --scale: 1;
    --side: 216px;
  }

  display: grid;
  grid-template: 'title alone' auto 'handset side' auto 'reader .' auto / auto var(--side);
  gap: 8px 0;

  /* Out of sight but still laid out, so that its lists keep their size. */
  &[inert] {
    position: fixed;
    visibility: hidden;
  }
  > a {
    place-self: center end;
    font-size: 13px;
  }

  .handset {
    box-sizing: content-box;
    grid-area: handset;
    width: calc(360px * var(--scale));
    height: calc(var(--height) * var(--scale));
    overflow: clip;
    border: 6px solid var(--ink);
    border-radius: 16px;
    background: white;
  }
  iframe {
    width: 360px;
    height: var(--height);
    border: 0;
    transform: scale(var(--scale));
    transform-origin: 0 0;
  }

  .reader {
    display: flex;
    grid-area: reader;
    gap: 8px;
    :first-child {
      flex: 1;
    }
  }

  .surroundings {
    display: flex;
    flex-direction: column;
    grid-area: side;
    overflow: hidden;
    margin: 14px 0;
    border: var(--rule);
    border-left: 0;
    border-radius: 0 4px 4px 0;
    background: white;
    contain: size;
  }
  .cell {
    display: grid;
    padding: 5px 4px 4px;
    border-bottom: var(--rule);
    &[data-troubled='true'] {
      background: var(--amber);
    }
    .caps {
      padding-left: 4px;
    }
    small {
      padding-left: 4px;
      font-size: 11px;
      line-height: 1.25;
    }
    select {
      width: 100%;
      min-height: 24px;
      font-size: 13px;
      font-weight: 600;
      text-overflow: ellipsis;
    }
  }

  .paper {
    flex: 1;
    overflow-y: auto;
    border-top: 6px solid var(--ink);
    background: var(--tint);
    scrollbar-width: thin;
    > p {
      padding: 16px 8px;
      color: var(--soft-ink);
      font-size: 12px;
      text-align: center;
    }
    li {
      margin: 0 6px 8px;
    }
  }
  .sheet {
    display: block;
    width: 100%;
    cursor: zoom-in;
    img {
      display: block;
      width: 100%;
    }
    @media (prefers-reduced-motion: no-preference) {
      animation: feed 0.8s steps(16);
    }
  }
}

@keyframes feed {
  from {
    transform: translateY(-100%);
  }
}
