{% extends "@core/edit.html" %}

{% block page_title %}<h1>Edit video</h1>{% endblock %}

{% block edit_card_header %}
  <div class="card-header"><h2 class="card-title" dir="auto">{{ raw_obj.title }}</h2></div>
{% endblock %}

{% block form_footer %}
  <div class="card-footer btn-list justify-content-end">
    <a class="btn" href="{{ back_url(request, view.key) }}">Cancel</a>
    <button class="btn btn-primary">Save</button>
  </div>
{% endblock %}
