<a href="https://www.youtube.com/watch?v={{ data | urlencode }}" target="_blank" rel="noreferrer">youtu.be/{{ data }}</a>
