{% extends "layout.html" %}
{% from "controls.html" import render_error, render_select %}

{% block content %}
  <form class="card col-lg-7" method="post" enctype="multipart/form-data">
    <div class="card-header"><h2 class="card-title" dir="auto">{{ video.title }}</h2></div>
    <div class="card-body">
      {{ csrf_input(request) }}
      {{ render_error(error) }}
      {{ render_select("lang", "Language of the captions", languages, lang) }}
      <label class="form-label mt-3" for="file">SRT or WebVTT file</label>
      <input class="form-control" id="file" name="file" type="file" accept=".srt,.vtt" required>
      <p class="text-secondary mt-3 mb-0">
        The file replaces the video's captions in that language. Learners study “Chinese”; the simplified and
        traditional ones are shown as a translation.
      </p>
    </div>
    <div class="card-footer btn-list justify-content-end">
      <a class="btn" href="{{ detail_url(request, 'videos', video.id) }}">Cancel</a>
      <button class="btn btn-primary">Upload captions</button>
    </div>
  </form>
{% endblock %}
