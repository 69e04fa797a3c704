const SKIN_COLOR = '#C68B62';

/** Returns an SVG illustration of a driver's head and shoulders. */
export function drawPortrait(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 200 200">
    <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#DCE4EF"/><stop offset="1" stop-color="#A9B6C9"/></linearGradient>
    <rect width="200" height="200" fill="url(#wall)"/>
    <path d="M22 200c2-32 24-46 60-53h36c36 7 58 21 60 53z" fill="#26344B"/>
    <path d="M84 120h32v29l-16 19-16-19z" fill="${SKIN_COLOR}"/>
    <path d="M84 120h32v18q-16 14-32 0z" opacity="0.15"/>
    <path d="M83 143l17 25-15 8-12-26zM117 143l-17 25 15 8 12-26z" fill="#FFD700"/>
    <g fill="${SKIN_COLOR}">
      <ellipse cx="64" cy="92" rx="6" ry="10"/><ellipse cx="136" cy="92" rx="6" ry="10"/>
      <ellipse cx="100" cy="88" rx="36" ry="47"/>
    </g>
    <g fill="#221A17">
      <path d="M64 88c-8-34 8-55 37-55s44 21 35 55c-3-12-5-20-11-27-14 4-34 3-48-1-7 7-10 16-13 28z"/>
      <circle cx="86" cy="88" r="3.4"/><circle cx="114" cy="88" r="3.4"/>
    </g>
    <g fill="none" stroke="#221A17" stroke-linecap="round">
      <path d="M78 79q8-5 15-1M107 78q7-4 15 1" stroke-width="3"/>
      <path d="M95 103q5 4 10 0" stroke-width="2" opacity="0.4"/>
      <path d="M88 114q12 9 24 0" stroke-width="2.5" opacity="0.75"/>
    </g>
  </svg>`;
}
