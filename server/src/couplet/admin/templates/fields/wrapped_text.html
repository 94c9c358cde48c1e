<div class="wrapped-text"><bdi>{{ data }}</bdi></div>
