/* What a phone's system draws around the app: bars, launcher, tray and camera. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no ring inside a field. The app marks the focused one. */
input,
textarea {
  outline: none;
}

/* A page can't set env(safe-area-inset-*), so pad whatever asks for them. */
[style*='safe-area-inset-top'] {
  padding: 48px 0 26px !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 18px 28px auto 34px;
  display: flex;
  align-items: center;
  gap: 6px;

  &::before {
    content: attr(data-time);
    flex: 1;
    font:
      15px Inter-SemiBold,
      sans-serif;
  }
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.launcher {
  position: fixed;
  z-index: 99999;
  inset: 0;
  width: 100%;
  border: 0;
  background: #0b1220 linear-gradient(160deg, #0b1220, #35558f);
  color: #fff;
  font:
    14px Inter-Medium,
    sans-serif;
  cursor: pointer;

  img {
    display: block;
    width: 68px;
    margin: 0 auto 10px;
  }
}

.tray-banner {
  position: fixed;
  z-index: 100001;
  top: 48px;
  left: 10px;
  width: calc(100% - 20px);
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#fff, #343943);
  box-shadow: 0 8px 32px #0004;
  color: light-dark(#0e1116, #f4f6f9);
  font:
    14px/19px Inter-Regular,
    sans-serif;
  text-align: left;
  cursor: pointer;
  animation: drop-in 6s both;

  img {
    width: 38px;
  }
  span::before {
    content: attr(data-title);
    display: block;
    font-family: Inter-SemiBold, sans-serif;
  }
  span::after {
    content: attr(data-body);
    white-space: pre-line;
  }
}

@keyframes drop-in {
  0%,
  100% {
    translate: 0 calc(-100% - 80px);
  }
  5%,
  95% {
    translate: 0;
  }
}

.camera {
  position: absolute;
  inset: 0;
  background: #0b0d11 radial-gradient(closest-side, #333945, #0b0d11 130%);

  &[data-torch='true'] {
    filter: brightness(1.5);
  }
  canvas {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  &[data-source='nearby'] canvas {
    object-fit: contain;
    translate: 0 -8%;
    scale: 0.54;
    rotate: -3deg;
  }
}
