<svg class="symbols" aria-hidden="true">
  <symbol id="fish" viewBox="0 0 80 40">
    <path d="M20 20C30 4 62 0 79 20 62 40 30 36 20 20Z"/>
    <path d="M25 20 2 6q6 14 0 28Z" opacity=".8"/>
    <path d="M38 8q4-8 18-1ZM42 33q2 7 11 0Z" opacity=".7"/>
    <circle cx="67" cy="17.5" r="2.2" fill="#06243b" opacity=".7"/>
  </symbol>
  <symbol id="plant" viewBox="0 0 40 100">
    <path d="M18 100C6 74 26 48 14 0c22 40 4 70 10 100ZM12 100C12 76-2 66 2 34c4 28 18 38 14 66ZM24 100c0-24 14-30 12-58 8 26-6 38-7 58Z"/>
  </symbol>
  <symbol id="message" viewBox="0 0 24 24">
    <path d="M6 4h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3h-7l-5 4v-4a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3ZM8 9h8M8 12.5h5"/>
  </symbol>
  <symbol id="search" viewBox="0 0 24 24">
    <circle cx="10.5" cy="10.5" r="6.5"/><path d="m15.5 15.5 5 5"/>
  </symbol>
  <symbol id="back" viewBox="0 0 24 24"><path d="m14.5 5-7 7 7 7"/></symbol>
</svg>
