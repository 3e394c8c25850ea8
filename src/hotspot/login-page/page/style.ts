import { COLOURS, type Colour } from '../../colours';

export const PAGE_COLOURS = {
  ground: '#F5F4F0',
  paper: '#FFFFFF',
  ink: '#17151C',
  muted: '#57535F',
  rule: '#DFDCD5',
};

/** Nothing here is newer than the browser in an old Android's sign-in window. */
export function pageStyle(colour: Colour): string {
  const { deep, bright } = COLOURS[colour];
  const { ground, paper, ink, muted, rule } = PAGE_COLOURS;
  return `
    *{box-sizing:border-box;margin:0}
    [hidden]{display:none!important}
    body{background:${ground};color:${ink};font:16px/1.4 system-ui,Roboto,Arial,sans-serif;word-wrap:break-word}
    header{background:${deep};color:${paper};border-bottom:6px solid ${bright};padding:24px 16px 52px;text-align:center}
    header img{display:block;height:72px;max-width:100%;margin:0 auto 10px;padding:8px;object-fit:contain;background:${paper};border-radius:14px}
    h1{font-size:28px;line-height:1.2;font-weight:800}
    h2{font-size:18px;font-weight:800}
    main{max-width:440px;margin:-38px auto 0;padding:0 16px 24px}
    .card{background:${paper};border:2px solid ${ink};border-radius:14px;padding:16px}
    label{display:block;font-weight:700}
    label+label{margin-top:12px}
    input,button,.go{display:block;width:100%;min-height:54px;border:2px solid ${ink};border-radius:10px;color:${ink};text-align:center;font:inherit}
    input{margin-top:6px;background:${paper};font:700 24px Menlo,monospace;letter-spacing:2px}
    ::placeholder{color:${muted};font:20px system-ui,Roboto,Arial,sans-serif;letter-spacing:0}
    :focus{outline:3px solid ${deep};outline-offset:1px}
    button,.go{margin-top:12px;padding:12px;background:${bright};border-bottom-width:5px;font-size:19px;font-weight:800;text-decoration:none}
    button:active,button:disabled,.go:active{opacity:.6}
    .aside{display:block;min-height:48px;margin:4px 0 -12px;padding:12px;border:0;background:none;color:${deep};font-size:16px;font-weight:600;text-align:center;text-decoration:underline}
    #error{margin-top:12px;padding:10px 12px;border-radius:10px;background:#FFE0E3;color:#8C0F25;font-weight:600}
    #error:empty{display:none}
    section{margin-top:20px}
    ul{margin-top:8px;padding:0;background:${paper};border:1px solid ${rule};border-radius:14px}
    li{display:flex;align-items:center;padding:10px 6px}
    li+li{border-top:1px solid ${rule}}
    li>*{margin:0 6px}
    li i{flex:none;width:8px;height:36px;border-radius:4px;background:${rule}}
    li p{flex:1;min-width:0}
    li strong{color:${deep};font-size:20px;font-weight:800;white-space:nowrap}
    small{display:block;color:${muted};font-size:14px;font-weight:400}
    .said{text-align:center}
    .said h2{font-size:22px}
    .tick:before{content:"";display:block;width:20px;height:36px;margin:0 auto 16px;border:solid ${deep};border-width:0 7px 7px 0;transform:rotate(45deg)}
    #figures{display:flex;flex-wrap:wrap;margin:8px -4px}
    #figures p{flex:1 0 120px;margin:4px;padding:12px 6px;border-radius:10px;background:${bright}}
    #figures b{display:block;white-space:nowrap;font-size:26px;font-weight:800}
  `;
}
