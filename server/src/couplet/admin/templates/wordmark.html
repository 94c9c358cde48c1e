<span class="wordmark"><img src="{{ static_url(request, 'logo.svg') }}" width="32" height="32" alt="">Couplet</span>
