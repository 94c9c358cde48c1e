<div class="wrapped-text">
  <a class="text-reset fw-bold" href="{{ detail_url(request, view.key, row.id) }}"><bdi>{{ data }}</bdi></a>
</div>
