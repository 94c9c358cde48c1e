// The part of YouTube's IFrame API that the player page uses, over an HTML video element.
(() => {
  const STATES = { unstarted: -1, ended: 0, playing: 1, paused: 2, buffering: 3 };
  const ERROR_CODES = { media: 5, unavailable: 100 };
  const { origin } = new URL(document.currentScript.src);

  /** Replaces the video element's clock for a video that has no media file. */
  class MediaClock {
    paused = true;
    #rate = 1;
    #baseSec = 0;
    #baseTimeMs = 0;

    constructor(durationSec) {
      this.duration = durationSec;
    }

    get currentTime() {
      const elapsedSec = this.paused ? 0 : (performance.now() - this.#baseTimeMs) / 1000;
      return Math.min(this.duration, this.#baseSec + elapsedSec * this.#rate);
    }

    set currentTime(seconds) {
      this.#baseSec = seconds;
      this.#baseTimeMs = performance.now();
    }

    get playbackRate() {
      return this.#rate;
    }

    set playbackRate(rate) {
      this.#rebase();
      this.#rate = rate;
    }

    get ended() {
      return this.currentTime >= this.duration;
    }

    async play() {
      this.#rebase();
      this.paused = false;
    }

    pause() {
      this.#rebase();
      this.paused = true;
    }

    #rebase() {
      const { currentTime } = this;
      this.currentTime = currentTime;
    }
  }

  class Player {
    #media;
    #events;
    #hasStarted = false;

    constructor(elementId, { videoId, events }) {
      this.#events = events;
      fetch(`${origin}/dev/videos/${videoId}`)
        .then((response) => response.json())
        .then((video) => this.#load(elementId, video))
        .catch(() => events.onError({ data: ERROR_CODES.media }));
    }

    #load(elementId, video) {
      const events = this.#events;
      if (!video.isAvailable) {
        events.onError({ data: ERROR_CODES.unavailable });
        return;
      }

      const element = document.createElement('video');
      element.playsInline = true;
      element.style.cssText = 'display: block; width: 100%; height: 100%';
      element.onclick = () => (this.#media.paused ? this.playVideo() : this.pauseVideo());
      element.poster = origin + video.thumbnailUrl;
      document.getElementById(elementId).replaceWith(element);

      if (video.mediaUrl) {
        this.#media = element;
        element.onloadedmetadata = () => events.onReady();
        element.onerror = () => events.onError({ data: ERROR_CODES.media });
        element.src = origin + video.mediaUrl;
      } else {
        this.#media = new MediaClock(video.durationSec);
        events.onReady();
      }
    }

    playVideo() {
      this.#media.play().catch((error) => {
        if (error.name === 'NotAllowedError') this.#events.onAutoplayBlocked();
      });
      this.#hasStarted = true;
    }

    pauseVideo() {
      this.#media.pause();
    }

    seekTo(seconds) {
      this.#media.currentTime = seconds;
    }

    setPlaybackRate(rate) {
      this.#media.playbackRate = rate;
    }

    getPlaybackRate() {
      return this.#media.playbackRate;
    }

    getCurrentTime() {
      return this.#media.currentTime;
    }

    getDuration() {
      return this.#media.duration;
    }

    getPlayerState() {
      if (!this.#hasStarted) return STATES.unstarted;
      if (this.#media.ended) return STATES.ended;
      if (this.#media.paused) return STATES.paused;
      const isWaiting = this.#media.readyState < HTMLMediaElement.HAVE_FUTURE_DATA;
      return isWaiting ? STATES.buffering : STATES.playing;
    }
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
})();
