// What runs in the customer's browser. It is ES5 and uses no storage, for the sake of phones' sign-in windows.
// Comments and indents are dropped before it is sent, and each script must then fit one small file.

/** RFC 1321, over a text of bytes. */
export const MD5 = `
  function md5(text) {
    var words = [], state = [1732584193, -271733879, -1732584194, 271733878], hex = "", at, step;
    var turns = [7, 12, 17, 22, 5, 9, 14, 20, 4, 11, 16, 23, 6, 10, 15, 21];
    for (at = 0; at <= text.length; at++)
      words[at >> 2] |= (at < text.length ? text.charCodeAt(at) : 128) << at % 4 * 8;
    words[(text.length + 8 >> 6) * 16 + 14] = text.length * 8;
    for (at = 0; at < words.length; at += 16) {
      var a = state[0], b = state[1], c = state[2], d = state[3];
      for (step = 0; step < 64; step++) {
        var round = step >> 4, turn = turns[round * 4 + step % 4];
        var sum = a + [b & c | ~b & d, d & b | ~d & c, b ^ c ^ d, c ^ (b | ~d)][round] +
          (Math.abs(Math.sin(step + 1)) * 4294967296 | 0) +
          (words[at + [step, 5 * step + 1, 3 * step + 5, 7 * step][round] % 16] | 0) | 0;
        a = d; d = c; c = b;
        b = b + (sum << turn | sum >>> 32 - turn) | 0;
      }
      state = [state[0] + a | 0, state[1] + b | 0, state[2] + c | 0, state[3] + d | 0];
    }
    for (at = 0; at < 32; at++) hex += (state[at >> 3] >> (at % 8 ^ 1) * 4 & 15).toString(16);
    return hex;
  }
`;

/** Tries are made in the background, so that nothing has to outlive the page. Success ends in a page load, which is what a phone notices. */
export const LOG_IN = String.raw`
  (function () {
    var form = document.forms[0], name = form.username, password = form.password, button = form.connect;
    function told(page, what) { return page.body.getAttribute("data-" + what) || ""; }
    function bytes(octal) {
      return octal.replace(/\\(\d{3})/g, function (all, digits) { return String.fromCharCode(parseInt(digits, 8)); });
    }
    function say(error) {
      button.disabled = false;
      (window.explain || alert)(error);
    }
    function send(body, next) {
      var request = new XMLHttpRequest();
      request.open("POST", "/login");
      request.setRequestHeader("Content-Type", "application/x-www-form-urlencoded");
      request.responseType = "document";
      request.timeout = 15000;
      request.onloadend = function () {
        var page = request.response;
        if (!page) say("no answer");
        else if (page.body.hasAttribute("data-error")) next(page);
        else location.replace("/status");
      };
      request.send(body);
    }
    function attempt(tries, page) {
      var secret = tries[0][1], id = told(page, "id");
      if (id[0] == "\\") secret = md5(bytes(id) + unescape(encodeURIComponent(secret)) + bytes(told(page, "challenge")));
      send("username=" + encodeURIComponent(tries[0][0]) + "&password=" + encodeURIComponent(secret), function (next) {
        var error = told(next, "error");
        if (tries[1] && /invalid.username.or|not.found|invalid.password/.test(error)) attempt(tries.slice(1), next);
        else say(error || "refused");
      });
    }
    function logIn(typed, secret) {
      // Without spaces or direction marks, and with Arabic digits as Latin ones.
      var bare = typed.replace(/[\s\u200b-\u200f]/g, "").replace(/[\u0660-\u0669\u06f0-\u06f9]/g, function (digit) {
        return digit.charCodeAt(0) % 16;
      });
      var names = [typed.trim(), bare, typed.trim().toLowerCase(), bare.toLowerCase(), bare.charAt(0).toLowerCase() + bare.slice(1)]
        .filter(function (one, at, all) { return one && all.indexOf(one) == at; });
      var full = names.map(function (one) { return [one, secret || one]; });
      var empty = secret ? [] : names.map(function (one) { return [one, ""]; });
      if (!bare) return name.focus();
      button.disabled = true;
      // The page's own challenge may have lapsed, so a new one is fetched.
      send("", function (page) { attempt(told(document, "empty") ? empty.concat(full) : full.concat(empty), page); });
    }
    function linked(key) {
      return decodeURIComponent(((RegExp("[?&]" + key + "=([^&]*)").exec(location.search) || [])[1] || "").replace(/\+/g, " "));
    }
    password.parentNode.hidden = true;
    form.member.hidden = false;
    form.member.onclick = function () {
      this.hidden = true;
      password.parentNode.hidden = false;
      (name.value ? password : name).focus();
    };
    form.onsubmit = function () { logIn(name.value, password.value); return false; };
    // A QR link that the router took as it is needs no page. One that it refused for want of CHAP is tried again.
    name.value = name.value || linked("username");
    if (linked("username") && /^$|challenge/.test(told(document, "error"))) logIn(name.value, linked("password"));
  })();
`;

/** Puts in the shop's look and prices, words the router's refusals, and shows what is left. */
export const SHOW = String.raw`
  (function () {
    var shop = JSON.parse(SHOP), body = document.body;
    function add(parent, tag, text) {
      var child = parent.appendChild(document.createElement(tag));
      child.textContent = text;
      return child;
    }
    function find(id) { return document.getElementById(id); }
    add(document.head, "style", shop.style);
    body.insertAdjacentHTML("afterbegin", shop.header);
    document.title = document.querySelector("h1").textContent;
    if (find("offer")) find("offer").innerHTML = shop.offer;

    var kinds = { wrong: /invalid.(username.or|password)|not.found/, otherDevice: /MAC.address/, inUse: /no.more.sessions|simultaneous/,
      time: /uptime.limit/, data: /(traffic|transfer).limit/, noAnswer: /^no answer/ };
    window.explain = function (error) {
      var kind = Object.keys(kinds).filter(function (each) { return kinds[each].test(error); })[0];
      find("error").textContent = shop.errors[kind || "other"];
      // The router's words may hold what a visitor typed, so they come encoded and go in as text.
      if (!kind) add(find("error"), "small", decodeURIComponent(error.replace(/\+/g, " "))).dir = "auto";
    };
    var error = body.getAttribute("data-error");
    if (error && !(/challenge/.test(error) && /username=/.test(location.search))) explain(error);

    function number(what) { return parseInt(body.getAttribute("data-" + what), 10); }
    function time(seconds) {
      var parts = [seconds / 86400, seconds / 3600 % 24, seconds / 60 % 60].map(function (count, at) {
        return count >= 1 ? shop.units[at].replace("#", Math.floor(count)) : "";
      });
      return parts.filter(Boolean).slice(0, 2).join(" ") || shop.units[2].replace("#", 0);
    }
    function size(count) {
      var large = count >= 1073741824;
      return Math.floor(count / (large ? 107374182.4 : 104857.6)) / 10 + (large ? " GiB" : " MiB");
    }
    function figure(label, value, direction) { add(add(find("figures"), "p", shop.words[label]), "b", value).dir = direction; }
    if (find("figures")) {
      var left = [number("total"), number("download")].filter(isFinite), timed = number("left") > 0;
      figure(timed ? "timeLeft" : "timeUsed", time(number(timed ? "left" : "uptime") || 0), "auto");
      figure(left.length ? "dataLeft" : "dataUsed", size(left.length ? Math.min.apply(0, left) : number("in") + number("out") || 0), "ltr");
      setTimeout(function () { location.reload(); }, 60000);
    }
  })();
`;
